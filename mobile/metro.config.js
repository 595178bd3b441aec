const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const workspace = path.resolve(__dirname, '..')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(workspace, 'node_modules'), path.join(workspace, 'src/domain')],
  // A debug build would fetch each `import()` by a path, and Metro's cannot lead above this folder.
  server: { rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false') },
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name
          .replace(/^@domain\//, () => path.join(workspace, 'src/domain/'))
          .replace(/^@app\//, () => path.join(__dirname, 'src/')),
        platform,
      ),
  },
})
