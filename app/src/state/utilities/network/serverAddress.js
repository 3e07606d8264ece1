const serverAddress = () => process.env.EXPO_PUBLIC_SERVER_URL;

export default serverAddress;
