const { withAppBuildGradle } = require('expo/config-plugins');

/**
 * The speech library logs transcripts, and the rule in app.json strips those calls. R8 follows such a rule only
 * when it optimises, which the template's default rules turn off.
 */
module.exports = function withOptimisedRelease(appConfig) {
    return withAppBuildGradle(appConfig, (config) => {
        config.modResults.contents = config.modResults.contents.replace(
            'proguard-android.txt',
            'proguard-android-optimize.txt',
        );
        return config;
    });
};
