import { requireNativeModule, requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

// modules/web-view-control exists on Android only. A `viewTag` is the `target` of a WebView event.
const MODULE_NAME = 'WebViewControl';

/**
 * Dispatches a 'message' event in the page. The library's `postMessage` is a view command, and
 * Android queues those from the moment the app leaves the foreground until it returns.
 */
export async function postWebViewMessage({ webView, viewTag }, text) {
  const nativeModule = requireOptionalNativeModule(MODULE_NAME);
  if (!nativeModule) return webView.postMessage(text);
  const event = `new MessageEvent('message', { data: ${JSON.stringify(text)} })`;
  return nativeModule.evaluateScript(viewTag, `document.dispatchEvent(${event});`);
}

/** On Android the library grants a page every permission that the app has, such as the camera. */
export async function denyWebViewPermissions(viewTag) {
  if (Platform.OS === 'android')
    await requireNativeModule(MODULE_NAME).denyPermissionRequests(viewTag);
}

/** On Android even an `incognito` WebView writes its cookies and site data to disk. */
export async function deleteWebViewStorage() {
  if (Platform.OS === 'android') await requireNativeModule(MODULE_NAME).deleteStorage();
}
