/** The server's codes in the user's words. A newer server can send a code that this app lacks. */
import type { TFunction } from 'i18next';

export function getRefusalTitle(code: string, t: TFunction): string {
  return t(`punch.refusal.${code}.title`, {
    defaultValue: t('punch.refusal.unknown.title'),
  });
}

/** Says what the person who punched should do next. */
export function getRefusalAdvice(code: string, t: TFunction): string {
  return t(`punch.refusal.${code}.advice`, {
    defaultValue: t('punch.refusal.unknown.advice'),
  });
}

export function getFlagLabel(flag: string, t: TFunction): string {
  return t(`punch.flag.${flag}`, { defaultValue: t('punch.flag.unknown') });
}
