export const newLocale = () => ({ firstWeekday: 1 });

/** Both systems count weekdays from 1 for Sunday. */
export const localization = () => ({
  getCalendars: () => [{ firstWeekday: phone.firstWeekday }],
});

export function dateTimePicker() {
  const open = (options) => void (phone.timePicker = options);
  const dismiss = async () => open(null);
  return { __esModule: true, default: open, DateTimePickerAndroid: { open, dismiss } };
}
