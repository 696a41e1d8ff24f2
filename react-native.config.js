module.exports = {
    dependencies: {
        // The library's build phase fails without Firebase credentials. ios/scripts/configure-crashlytics.sh replaces it.
        '@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}},
    },
};
