export const newLocale = () => ({ firstWeekday: 1, regionCode: 'US', uses24hourClock: false });

/** Both systems count weekdays from 1 for Sunday. The 24-hour switch is apart from the region. */
export const localization = () => ({
  getCalendars: () => [
    { firstWeekday: phone.firstWeekday, uses24hourClock: phone.uses24hourClock },
  ],
  getLocales: () => [{ regionCode: phone.regionCode }],
});

export function dateTimePicker() {
  const open = (options) => void (phone.timePicker = options);
  const dismiss = async () => open(null);
  return { __esModule: true, default: open, DateTimePickerAndroid: { open, dismiss } };
}
