import { EMPTY_LABEL } from '../labels.js';
import { getRequestNote } from '../receive/address-notes.js';

/** Merges two lists that are each newest first. ISO dates order as strings. */
export function mergeActivities(firstActivities, secondActivities) {
  const activities = [];
  let secondIndex = 0;
  for (const activity of firstActivities) {
    while (secondActivities[secondIndex]?.createdAt > activity.createdAt) {
      activities.push(secondActivities[secondIndex]);
      secondIndex += 1;
    }
    activities.push(activity);
  }
  return activities.concat(secondActivities.slice(secondIndex));
}

/** The user's note, or else the note of the request that was paid. */
export function getActivityNote(activity, labelsByKey) {
  const note = labelsByKey.get(activity.id)?.note;
  if (note) return note;
  if (activity.layer === 'lightning') return activity.description ?? '';
  if (activity.direction === 'out') return '';
  return getRequestNote(activity, labelsByKey);
}

export function getActivityTags(activity, labelsByKey) {
  return (labelsByKey.get(activity.id) ?? EMPTY_LABEL).tags;
}

/** Every tag in use, the most frequent first. */
export function listTags(labelsByKey) {
  const countsByTag = new Map();
  for (const { tags } of labelsByKey.values()) {
    for (const tag of tags) countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  }
  return [...countsByTag].sort((first, second) => second[1] - first[1]).map(([tag]) => tag);
}
