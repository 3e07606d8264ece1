// The built web app is served by the API's own server. Expo's dev server is not.
const serverAddress = () => (__DEV__ ? process.env.EXPO_PUBLIC_SERVER_URL : '');

export default serverAddress;
