import { useEffect, useRef, useState } from 'react';

import { createAddressNotes } from '../../core/receive/address-notes.js';
import { createPaymentWatcher } from '../../core/receive/payment-watcher.js';
import { useRuntime, useServices } from '../../providers/application.js';

/**
 * Follows every request that the screen has shown: saves its note on its address, and calls
 * `onPayment(activity)` when it is paid. `offer` is the one on screen, or null. `onPayment` must
 * be stable. Returns the error of saving the note, or null.
 */
export function useRequestTracking({ offer, request: { amountSat, note }, onPayment }) {
  const services = useServices();
  const { chain, lightning, labels } = useRuntime();
  const [addressNotes] = useState(() => createAddressNotes({ labels }));
  const [noteError, setNoteError] = useState(null);
  const watcherRef = useRef(null);
  const { wallet, receiveAddress, invoice } = offer ?? {};

  useEffect(() => {
    function handlePayment(activity) {
      addressNotes.removeUnpaidNotes(activity.address).catch(setNoteError);
      onPayment(activity);
    }
    const watcher = createPaymentWatcher({ services, chain, lightning, onPayment: handlePayment });
    watcherRef.current = watcher;
    return watcher.stop;
  }, [services, chain, lightning, addressNotes, onPayment]);

  useEffect(() => {
    if (receiveAddress) watcherRef.current.watchAddress(wallet, receiveAddress);
    if (invoice) watcherRef.current.watchInvoice(invoice.paymentHash);
  }, [wallet, receiveAddress, invoice]);

  const address = receiveAddress?.address;
  useEffect(() => {
    if (!address) return;
    addressNotes
      .saveNote({ address, amountSat, note })
      .then(() => setNoteError(null), setNoteError);
  }, [addressNotes, address, amountSat, note]);

  return noteError;
}
