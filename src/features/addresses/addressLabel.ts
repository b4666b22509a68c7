import type { IconName } from '../../components';
import { i18n, LANGUAGES } from '../../i18n';

export const LABEL_KINDS = ['home', 'work', 'other'] as const;

export type LabelKind = (typeof LABEL_KINDS)[number];

export const LABEL_ICONS: Record<LabelKind, IconName> = {
  home: 'home-outline',
  work: 'briefcase-outline',
  other: 'tag-outline',
};

/** A label is stored as text, in the language that the app had when it was saved. */
export function getLabelKind(label: string): LabelKind {
  const kind = LABEL_KINDS.find(candidate =>
    LANGUAGES.some(lng => i18n.t(`addresses:labels.${candidate}`, { lng }) === label),
  );
  return kind ?? 'other';
}

/** Home and Work follow the app's language. Any other label stays as typed. */
export function describeLabel(label: string): { icon: IconName; title: string } {
  const kind = getLabelKind(label);
  const title = kind === 'other' ? label : i18n.t(`addresses:labels.${kind}`);
  return { icon: LABEL_ICONS[kind], title };
}
