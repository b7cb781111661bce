import { useLocalSearchParams } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { buildRequestText } from '../../core/receive/request-text.js';
import { useRuntime, useSettings } from '../../providers/application.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { SegmentedControl } from '../common/segmented-control.js';
import { GlassButton } from '../glass/glass-button.js';
import { HardwareActions, HardwareTab } from './hardware-tab.js';
import { LightningTab } from './lightning-tab.js';
import { OnchainTab } from './onchain-tab.js';
import { PaymentReceived } from './payment-received.js';
import { EMPTY_REQUEST, useRequestState } from './receive-layout.js';
import { RequestActions } from './request-actions.js';
import { useHardwareRequest } from './use-hardware-request.js';
import { useLightningRequest } from './use-lightning-request.js';
import { useReceiveAddress } from './use-receive-address.js';
import { useRequestTracking } from './use-request-tracking.js';

const TABS = [
  { value: 'lightning', label: 'Lightning' },
  { value: 'onchain', label: 'On-chain' },
  { value: 'hardware', label: 'Hardware' },
];

/** `walletId` opens the tab of that on-chain wallet. */
export function ReceiveScreen() {
  const { walletId } = useLocalSearchParams();
  const runtime = useRuntime();
  const [request, setRequest] = useRequestState();
  const [tab, setTab] = useState(() => getInitialTab(walletId, runtime));
  const [payment, setPayment] = useState(null);

  function startNewRequest() {
    setRequest(EMPTY_REQUEST);
    setPayment(null);
  }

  if (payment) {
    return <PaymentReceived payment={payment} request={request} onNewRequest={startNewRequest} />;
  }
  return (
    <OpenRequest {...{ walletId, request, tab }} onTabChange={setTab} onPayment={setPayment} />
  );
}

function getInitialTab(walletId, { lightning }) {
  if (walletId) return walletId === HOT_WALLET_ID ? 'onchain' : 'hardware';
  return lightning.store.getState().inboundCapacitySat > 0 ? 'lightning' : 'onchain';
}

function OpenRequest({ walletId, request, tab, onTabChange, onPayment }) {
  const addressType = useSettings((settings) => settings.addressType);
  const savings = useReceiveAddress(HOT_WALLET_ID, addressType);
  const lightning = useLightningRequest({ ...request, isEnabled: tab === 'lightning' });
  const hardware = useHardwareRequest(walletId);

  const offer = getOffer({ tab, savings, lightning, hardware });
  const noteError = useRequestTracking({ offer, request, onPayment });
  const address = offer?.receiveAddress.address;
  const { text, qrPayload } = offer
    ? buildRequestText({ ...request, address, invoice: offer.invoice?.encoded })
    : {};
  const tabProps = { request, address, qrPayload };

  function changeTab(nextTab) {
    if (nextTab !== 'hardware') hardware.cancel();
    onTabChange(nextTab);
  }

  const footer = <TabActions {...{ tab, text, lightning, hardware }} />;
  return (
    <Screen title="Receive" leading="close" footer={footer}>
      <SegmentedControl options={TABS} value={tab} onChange={changeTab} />
      <ErrorNotice error={noteError} />
      {tab === 'lightning' && <LightningTab {...tabProps} lightning={lightning} />}
      {tab === 'onchain' && <OnchainTab {...tabProps} />}
      {tab === 'hardware' && <HardwareTab {...tabProps} hardware={hardware} />}
    </Screen>
  );
}

function TabActions({ tab, text, lightning, hardware }) {
  if (tab === 'hardware' && !hardware.isVerified) return <HardwareActions hardware={hardware} />;
  if (tab === 'lightning' && (lightning.isExpired || lightning.error)) {
    const label = lightning.isExpired ? 'Renew request' : 'Retry';
    return <GlassButton label={label} icon={RotateCw} onPress={lightning.renew} />;
  }
  return <RequestActions text={text} />;
}

/** What the tab lets the user share: `{ wallet, receiveAddress, invoice }`, or null for nothing. */
function getOffer({ tab, savings, lightning, hardware }) {
  if (tab === 'hardware') {
    const { isVerified, wallet, receiveAddress } = hardware;
    return isVerified ? { wallet, receiveAddress } : null;
  }
  if (!savings.receiveAddress) return null;
  const { availability, invoice, isExpired } = lightning;
  const expectsInvoice = tab === 'lightning' && ['available', 'starting'].includes(availability);
  if (!expectsInvoice) return savings;
  return invoice && !isExpired ? { ...savings, invoice } : null;
}
