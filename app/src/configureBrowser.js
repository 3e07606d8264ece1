// A phone needs none of what configureBrowser.web.js does.
