/** The name of each widget in the app config, by its key in the widget content. */
export const WIDGET_NAMES = { balance: 'Balance', fees: 'Fees' };
