import { getActivityTxid } from './activities.js';
import { forEachInSteps } from './steps.js';

/**
 * Returns the `[labelKey, label]` entries to merge after the history has changed. The labels of a
 * replaced transaction and of its coins pass to the replacement.
 *
 * A label passes when the link is new, or when the heir has no label at all. The second rule
 * completes an inheritance that the end of the process interrupted.
 */
export function* findInheritedLabels({ history, previousHistory, labelsByKey }) {
  const inheritedLabels = new Map();

  function inherit(sourceKey, heirKey, isNewLink) {
    const label = labelsByKey.get(sourceKey);
    if (!label || inheritedLabels.has(heirKey)) return;
    if (isNewLink || !labelsByKey.has(heirKey)) inheritedLabels.set(heirKey, label);
  }

  function inheritFromReplaced({ id, txidOrHash: txid, replacedById }) {
    const previousActivity = previousHistory?.activitiesByTxid.get(txid);
    const isNewLink = Boolean(previousActivity) && previousActivity.replacedById !== replacedById;
    inherit(id, replacedById, isNewLink);
    const heirOutputs = history.entriesByTxid.get(getActivityTxid(replacedById)).ownOutputs;
    for (const { outpoint, owner } of history.entriesByTxid.get(txid).ownOutputs) {
      const heir = heirOutputs.find((output) => output.owner.script === owner.script);
      if (heir) inherit(`coin:${outpoint}`, `coin:${heir.outpoint}`, isNewLink);
    }
  }

  // Newest first, so that the latest version of a payment gives the label.
  yield* forEachInSteps(history.activities, (activity) => {
    if (activity.replacedById) inheritFromReplaced(activity);
  });
  return [...inheritedLabels];
}
