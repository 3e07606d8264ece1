// React Native's own client on Android never tests a connection. Once a carrier silently drops an
// HTTP/2 one, every later request waits on it. That client also keeps replies on disk, which would
// be a second list of the rider's searches.

const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

// A ping is as patient as the app's deadline. Pings keep the radio on, so idle connections close soon.
const CLIENT = `
    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .pingInterval(10, java.util.concurrent.TimeUnit.SECONDS)
        .connectionPool(okhttp3.ConnectionPool(5, 60, java.util.concurrent.TimeUnit.SECONDS))
        .build()
    }`.slice(1);

module.exports = (config) =>
  withMainApplication(config, (modded) => {
    // This throws if the template has changed, so that a build can't silently go without.
    modded.modResults.contents = CodeGenerator.mergeContents({
      tag: 'patchy-network',
      src: modded.modResults.contents,
      newSrc: CLIENT,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modded;
  });
