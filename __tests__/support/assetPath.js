/** An imported asset is its path, which `mockPlatform` lets Skia load. */
module.exports = {
  process: (_, path) => ({code: `module.exports = ${JSON.stringify(path)};`}),
};
