import dayjs from 'dayjs';
import 'dayjs/locale/hi';
import updateLocale from 'dayjs/plugin/updateLocale';

export const DAYJS_LOCALE = 'hi';

// dayjs misspells Thursday, uses dated spellings of three months, and puts a full stop in short month names.
// It keeps the Latin am and pm, as phones set to Hindi do.
dayjs.extend(updateLocale);
dayjs.updateLocale(DAYJS_LOCALE, {
  months: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' '),
  monthsShort: 'जन फ़र मार्च अप्रैल मई जून जुल अग सित अक्टू नव दिस'.split(' '),
  weekdays: 'रविवार सोमवार मंगलवार बुधवार गुरुवार शुक्रवार शनिवार'.split(' '),
  weekdaysShort: 'रवि सोम मंगल बुध गुरु शुक्र शनि'.split(' '),
});
