const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const serveStatic = require('serve-static');

const config = getDefaultConfig(__dirname);
const servePoseModel = serveStatic(path.dirname(require.resolve('@mediapipe/pose')));

config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');

// BlazePose loads its scripts and weights by URL at run time.
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) => {
    if (!request.url.startsWith('/mediapipe/')) {
        return metroMiddleware(request, response, next);
    }
    request.url = request.url.replace('/mediapipe', '');

    return servePoseModel(request, response, next);
};

module.exports = config;
