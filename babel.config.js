const {dependencies} = require('./package.json');

const DEVELOPMENT_PROTOCOLS = ['http:', 'https:'];
const RELEASE_PROTOCOLS = ['https:'];

function validateApiUrl(apiUrl, protocols) {
  if (!URL.canParse(apiUrl) || !protocols.includes(new URL(apiUrl).protocol)) {
    throw new Error(
      `VESTLINE_API_URL must be a URL with protocol ${protocols.join(' or ')}, received ${apiUrl}`,
    );
  }
}

module.exports = api => {
  const apiUrl = api.cache.using(() => process.env.VESTLINE_API_URL);
  if (api.caller(caller => caller?.name) === 'metro') {
    validateApiUrl(
      apiUrl,
      api.env('production') ? RELEASE_PROTOCOLS : DEVELOPMENT_PROTOCOLS,
    );
  }
  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        // Without a version, Babel copies its newer helpers into every module.
        {enableBabelRuntime: dependencies['@babel/runtime']},
      ],
    ],
    plugins: [
      [
        'transform-inline-environment-variables',
        {include: ['VESTLINE_API_URL']},
      ],
    ],
  };
};
