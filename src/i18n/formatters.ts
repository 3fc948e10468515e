import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { ko } from 'date-fns/locale/ko';
import { zhCN } from 'date-fns/locale/zh-CN';
import { memoize } from 'es-toolkit';

import type { Language } from '@/core/settings';

import { i18n } from '.';

const DATE_FORMATS = {
  en: { locale: enGB, day: 'd MMM', dayWithYear: 'd MMM y' },
  zh: { locale: zhCN, day: 'M月d日', dayWithYear: 'y年M月d日' },
  ja: { locale: ja, day: 'M月d日', dayWithYear: 'y年M月d日' },
  ko: { locale: ko, day: 'M월 d일', dayWithYear: 'y년 M월 d일' },
};

type DateInput = Date | string;

export interface Formatters {
  formatNumber(value: number): string;
  /** Day and month, with the year unless it is the current one. */
  formatDate(date: DateInput): string;
  formatDateTime(date: DateInput): string;
  formatDayAndMonth(date: DateInput): string;
  formatMonth(date: DateInput): string;
  /** Hours and minutes, such as "1 h 12 min". */
  formatDuration(seconds: number): string;
}

export const getFormatters = memoize((language: Language): Formatters => {
  const t = i18n.getFixedT(language);
  const { locale, day, dayWithYear } = DATE_FORMATS[language];
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const formatDate = (date: DateInput) =>
    format(date, isThisYear(date) ? day : dayWithYear, { locale });

  function formatDuration(seconds: number): string {
    const totalMinutes = Math.round(seconds / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return hours > 0
      ? t('common.hoursAndMinutes', { hours, minutes })
      : t('common.minutes', { minutes });
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatDate,
    formatDateTime: (date) => `${formatDate(date)} ${format(date, 'p', { locale })}`,
    formatDayAndMonth: (date) => format(date, day, { locale }),
    formatMonth: (date) => format(date, 'MMM', { locale }),
    formatDuration,
  };
});
