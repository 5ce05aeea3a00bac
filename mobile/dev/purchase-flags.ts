/** AsyncStorage keys that steer the purchase stand-in. In a browser, set them in localStorage. */
export const OWNS_PRO_KEY = 'dev.store.ownsPro'
export const STORE_REFUSES_KEY = 'dev.store.refuses'
