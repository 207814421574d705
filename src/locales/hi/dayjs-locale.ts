import dayjs from 'dayjs';
import 'dayjs/locale/hi';
import updateLocale from 'dayjs/plugin/updateLocale';

export const DAYJS_LOCALE = 'hi';

const MONTHS = 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' ');

// dayjs misspells Thursday, and abbreviates month names that are short enough to write in full.
// It keeps the Latin am and pm, as phones set to Hindi do.
dayjs.extend(updateLocale);
dayjs.updateLocale(DAYJS_LOCALE, {
  months: MONTHS,
  monthsShort: MONTHS,
  weekdays: 'रविवार सोमवार मंगलवार बुधवार गुरुवार शुक्रवार शनिवार'.split(' '),
  weekdaysShort: 'रवि सोम मंगल बुध गुरु शुक्र शनि'.split(' '),
});
