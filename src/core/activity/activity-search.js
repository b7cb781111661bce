import { normalizeSearchText } from '../search-text.js';
import { getActivityNote, getActivityTags } from './activity-feed.js';

const GROUPED_NUMBER_PATTERN = /^[+−-]?[\d\s.,'’]+$/;

// A shorter term would match inside almost every id.
const MIN_ID_TERM_LENGTH = 6;

const FILTER_PREDICATES = {
  all: () => true,
  sent: (activity) => activity.direction === 'out',
  received: (activity) => activity.direction === 'in',
  pending: (activity) => activity.status === 'pending',
  onchain: (activity) => activity.layer === 'onchain',
  lightning: (activity) => activity.layer === 'lightning',
};

/**
 * Indexes `activities` once and returns the function that searches them. Each word of `query`
 * must occur in the note, a tag, the amount, the id or the address, ignoring case and accents.
 */
export function createActivitySearch(activities, labelsByKey) {
  const entries = activities.map((activity) => {
    const tags = getActivityTags(activity, labelsByKey);
    const note = getActivityNote(activity, labelsByKey);
    // Normalizing is most of the cost, and most activities have nothing written on them.
    const words = note || tags.length > 0 ? normalizeSearchText(`${note} ${tags.join(' ')}`) : '';
    return { activity, tags, text: `${words} ${activity.amountSat}` };
  });

  return function searchActivities({ query = '', filter = 'all', tag = null }) {
    const terms = splitQuery(query);
    const matchesFilter = FILTER_PREDICATES[filter];
    return entries
      .filter(
        (entry) =>
          matchesFilter(entry.activity) &&
          (tag === null || entry.tags.includes(tag)) &&
          terms.every((term) => containsTerm(entry, term)),
      )
      .map((entry) => entry.activity);
  };
}

function splitQuery(query) {
  const text = GROUPED_NUMBER_PATTERN.test(query)
    ? query.replace(/\D/g, '')
    : normalizeSearchText(query);
  return text.split(/\s+/).filter(Boolean);
}

function containsTerm({ text, activity }, term) {
  if (text.includes(term)) return true;
  if (term.length < MIN_ID_TERM_LENGTH) return false;
  return (
    activity.txidOrHash.includes(term) || (activity.address ?? '').toLowerCase().includes(term)
  );
}
