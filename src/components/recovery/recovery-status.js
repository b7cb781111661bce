const IN_PROGRESS_STAGES = ['closing', 'uneconomical', 'sweeping'];

const STAGE_TEXT = {
  closing: 'Closed · waiting to confirm',
  uneconomical: 'Closed · waiting for lower fees',
  sweeping: 'On its way to Savings',
  recovered: 'Back in Savings',
  empty: 'Closed · nothing for this phone',
};

/** Whether the lost `channel` stays open until the user agrees to contact its peer. */
export function needsConsent({ stage, isApproved }) {
  return stage === 'open' && !isApproved;
}

export function isInProgress({ stage, isApproved }) {
  return IN_PROGRESS_STAGES.includes(stage) || (stage === 'open' && isApproved);
}

export function describeStage(channel) {
  if (channel.stage !== 'open') return STAGE_TEXT[channel.stage];
  return channel.isApproved ? describeRequest(channel, 'Asked to close') : 'Still open';
}

export function describePeerRequest(peer) {
  if (!peer.isApproved) return 'Not asked yet';
  return describeRequest(peer, 'Asked to close any channel');
}

function describeRequest({ errorCode, requestedAtMs }, requestedText) {
  if (errorCode === 'RECOVERY_ADDRESS_UNKNOWN') return 'Needs the peer’s address';
  if (errorCode) return 'Can’t reach the peer · still trying';
  return requestedAtMs === null ? 'Contacting the peer' : requestedText;
}
