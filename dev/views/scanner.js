import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

/** The stand-in for the camera view: a dark surface that reports what `camera` is shown. */
export function createFakeScanner(camera) {
  return function FakeScanner({ onScan, onError, style }) {
    useEffect(
      () => camera.subscribe((event) => (event.type === 'scan' ? onScan(event.text) : onError())),
      [onScan, onError],
    );
    return <View style={[styles.viewfinder, style]} />;
  };
}

const styles = StyleSheet.create({ viewfinder: { backgroundColor: '#26262a' } });
