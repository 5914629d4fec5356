const { AndroidConfig } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android unless it is told otherwise.
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
    [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '16384' }],
    'withLargeStore',
);
