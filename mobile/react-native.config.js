module.exports = {
  dependencies: {
    // It brings Google's ML Kit, which reports metrics. iOS reads QR codes itself.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
