import type {Wearer, WearerStatus} from './wearer';

type ListedWearer = Pick<Wearer, 'displayName' | 'status' | 'vest'>;

const URGENCY_ORDER: WearerStatus[] = ['alert', 'vest_fault', 'offline', 'ok'];

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

function normalizeSearchText(text: string): string {
  const undecorated = text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '');
  return Array.from(undecorated, letter => BASE_LETTERS[letter] ?? letter).join(
    '',
  );
}

/** Returns why the wearer's vest would not detect a fall, or null if it would. */
export function getVestWarning({
  vest,
}: ListedWearer): 'noVest' | 'notArmed' | null {
  if (!vest) {
    return 'noVest';
  }
  return vest.armed ? null : 'notArmed';
}

function needsAttention(wearer: ListedWearer): boolean {
  return wearer.status !== 'ok' || getVestWarning(wearer) !== null;
}

/** Returns the most urgent wearers first, then in order of name. */
export function sortWearers<Item extends ListedWearer>(
  wearers: Item[],
  language: string,
): Item[] {
  const collator = new Intl.Collator(language);
  const getRank = (wearer: Item): number =>
    needsAttention(wearer)
      ? URGENCY_ORDER.indexOf(wearer.status)
      : URGENCY_ORDER.length;
  return [...wearers].sort(
    (left, right) =>
      getRank(left) - getRank(right) ||
      collator.compare(left.displayName, right.displayName),
  );
}

export interface WearerFilter {
  /** Each word must occur in the name, in any order, case or accentuation. */
  query: string;
  isAttentionOnly: boolean;
}

export function filterWearers<Item extends ListedWearer>(
  wearers: Item[],
  {query, isAttentionOnly}: WearerFilter,
): Item[] {
  const words = normalizeSearchText(query).match(/[^\s-]+/g) ?? [];
  return wearers.filter(
    wearer =>
      (!isAttentionOnly || needsAttention(wearer)) &&
      words.every(word =>
        normalizeSearchText(wearer.displayName).includes(word),
      ),
  );
}

/** The three counts add up to `wearers.length`. */
export function countWearers(wearers: ListedWearer[]): {
  alertCount: number;
  warningCount: number;
  okCount: number;
} {
  const alertCount = wearers.filter(({status}) => status === 'alert').length;
  const attentionCount = wearers.filter(needsAttention).length;
  return {
    alertCount,
    warningCount: attentionCount - alertCount,
    okCount: wearers.length - attentionCount,
  };
}
