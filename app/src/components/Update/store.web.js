/** In a browser, the server is the store. */
export const fetchUpdate = async () => window.location.reload();
