import { useRouter } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { CITY_ZOOM, getClusterCamera, MAX_ZOOM, STREET_ZOOM } from '../../core/merchants/camera.js';
import { getDistanceMeters } from '../../core/merchants/geography.js';
import { findNearestMerchants, searchEntries } from '../../core/merchants/merchant-index.js';
import { MIN_TARGET_SIZE } from '../../lib/metrics.js';
import { useServices } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { createThemedStyles } from '../../providers/theme.js';
import { EdgeFade } from '../common/edge-fade.js';
import { Attribution } from './attribution.js';
import { DirectoryStatus } from './directory-status.js';
import { LocationNotice } from './location-notice.js';
import { MapCanvas } from './map-canvas.js';
import { MapControls } from './map-controls.js';
import { MapPanel } from './map-panel.js';
import { PlaceList } from './place-list.js';
import { SearchField, SearchSuggestions } from './search-field.js';
import { useDirectory } from './use-directory.js';
import { useMapCamera } from './use-map-camera.js';
import { useMapLayout } from './use-map-layout.js';

const MAX_LISTED_MERCHANTS = 50;
// Further out than this, the places nearest to the map's centre are an arbitrary choice.
const MIN_AREA_ZOOM = 3;
const NEAR_USER_METERS = 100;

export function MapScreen() {
  const styles = useStyles();
  const router = useRouter();
  const { system } = useServices();
  const { formatCount } = useFormat();
  const { status, entries, topCities, position, locationStatus } = useDirectory((state) => state);
  const layout = useMapLayout();
  const { camera, moveCamera, requestLocation } = useMapCamera(layout.visibleSize);
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const searchedQuery = useDeferredValue(query).trim();
  const isWorldView = camera.zoom < MIN_AREA_ZOOM;
  const origin = isWorldView ? (position ?? camera) : camera;
  const matches = useMemo(() => searchEntries(entries, searchedQuery), [entries, searchedQuery]);
  const nearestMerchants = useMemo(
    () => findNearestMerchants(matches, origin, MAX_LISTED_MERCHANTS),
    [matches, origin],
  );
  const showsCities = isWorldView && searchedQuery === '' && topCities.length > 0;

  const changeExpansion = useCallback((shouldExpand) => {
    setIsExpanded(shouldExpand);
    if (!shouldExpand) Keyboard.dismiss();
  }, []);

  const showCoordinate = useCallback(
    ({ lat, lon }, zoom) => {
      changeExpansion(false);
      moveCamera({ lat, lon, zoom });
    },
    [changeExpansion, moveCamera],
  );

  const openMerchant = useCallback(
    (merchant) => {
      setSelectedId(merchant.id);
      showCoordinate(merchant, Math.max(camera.zoom, STREET_ZOOM));
      router.navigate({ pathname: '/merchant', params: { id: merchant.id } });
    },
    [camera.zoom, router, showCoordinate],
  );

  const openCluster = useCallback(
    ({ bounds }) => {
      // No zoom separates places in one building. They head the list, which starts at the centre.
      if (camera.zoom >= MAX_ZOOM) changeExpansion(true);
      moveCamera(getClusterCamera(bounds, camera, layout.visibleSize));
    },
    [camera, layout.visibleSize, changeExpansion, moveCamera],
  );

  function showNearestMatch() {
    const [nearest] = findNearestMerchants(searchEntries(entries, query), origin, 1);
    if (nearest && query.trim() !== '') showCoordinate(nearest, Math.max(camera.zoom, CITY_ZOOM));
  }

  function locateUser() {
    changeExpansion(false);
    if (locationStatus === 'blocked') system.openSettings();
    requestLocation();
  }

  function getListTitle() {
    if (showsCities) return 'Cities with the most places';
    if (searchedQuery !== '') {
      const countText = formatCount(matches.length, 'place');
      return isWorldView && position === null ? countText : `${countText}, nearest first`;
    }
    const isNearUser = position !== null && getDistanceMeters(position, origin) < NEAR_USER_METERS;
    return isNearUser ? 'Near you' : 'In this area';
  }

  // Once the user has found an area of their own, a refused permission needs no reminder.
  const showsLocationNotice = query === '' && (isWorldView || locationStatus === 'unavailable');
  const isSearchable = status === 'ready' || status === 'loading';
  return (
    <View style={styles.screen}>
      <View aria-hidden={isExpanded}>
        <MapCanvas
          camera={camera}
          size={layout.mapSize}
          bottomInset={layout.bottomInset}
          entries={matches}
          selectedId={selectedId}
          onCameraChange={moveCamera}
          onMerchantPress={openMerchant}
          onClusterPress={openCluster}
        />
        <EdgeFade edge="top" height={layout.expandedTop + 12} />
        {!isExpanded && (
          <MapControls
            camera={camera}
            top={layout.expandedTop + 4}
            onCameraChange={moveCamera}
            onLocatePress={locateUser}
          />
        )}
        {status === 'ready' && (
          <Attribution
            style={[styles.attribution, { top: layout.collapsedTop - MIN_TARGET_SIZE }]}
            textStyle={styles.attributionText}
          />
        )}
      </View>
      <MapPanel
        collapsedTop={layout.collapsedTop}
        expandedTop={layout.expandedTop}
        isExpanded={isExpanded}
        onExpandedChange={changeExpansion}
        header={
          isSearchable && (
            <SearchField
              query={query}
              onQueryChange={setQuery}
              onFocus={() => setIsExpanded(true)}
              onSubmitEditing={showNearestMatch}
            />
          )
        }
      >
        {status === 'ready' ? (
          <PlaceList
            header={
              <>
                <SearchSuggestions query={query} onQueryChange={setQuery} />
                {showsLocationNotice && <LocationNotice onPress={locateUser} />}
              </>
            }
            title={getListTitle()}
            merchants={nearestMerchants}
            cities={showsCities ? topCities : null}
            onMerchantPress={openMerchant}
            onCityPress={(city) => showCoordinate(city, CITY_ZOOM)}
            onClearSearch={() => setQuery('')}
          />
        ) : (
          <DirectoryStatus status={status} />
        )}
      </MapPanel>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  attribution: { position: 'absolute', right: 12, justifyContent: 'flex-end', paddingBottom: 8 },
  attributionText: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 9,
    overflow: 'hidden',
    fontSize: 10,
    backgroundColor: colors.surface,
  },
}));
