// In a browser, react-native-screens draws ScreenStack as a plain view without this context.
const BROWSER_ONLY_WARNING = 'RNSScreensRefContext is missing';

/** @returns {void} */
export function suppressBrowserOnlyWarnings() {
  const logWarning = console.warn;
  console.warn = (message, ...details) => {
    if (!String(message).includes(BROWSER_ONLY_WARNING)) {
      logWarning(message, ...details);
    }
  };
}
