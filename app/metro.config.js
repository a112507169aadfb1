const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app asks for its public files under /app/, and the development server has them at its root.
config.server.enhanceMiddleware = (metro) => (request, response, next) => {
  request.url = request.url.replace(/^\/app(?=\/(fonts\/|icons\/|manifest\.json|canvaskit))/, '');
  return metro(request, response, next);
};

module.exports = config;
