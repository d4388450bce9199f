const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_END =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

// Debug builds are left out, since their launcher starts React Native itself.
const START = `#if !DEBUG
    // A launch for the background run has no scene to start React Native.
    DispatchQueue.main.asyncAfter(deadline: .now() + 2) {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
    }
#endif

`;

// With scenes, Expo starts React Native only when one connects, and its task manager queues the
// background run until then. Every launch begins in the background state, so only the lack of a
// scene after a moment tells the two kinds apart. A scene that comes later joins the same runtime.
module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    const { contents } = delegate.modResults;
    if (!contents.includes(LAUNCH_END)) throw new Error('Expo’s AppDelegate.swift has changed');
    if (!contents.includes(START)) {
      delegate.modResults.contents = contents.replace(LAUNCH_END, START + LAUNCH_END);
    }
    return delegate;
  });
