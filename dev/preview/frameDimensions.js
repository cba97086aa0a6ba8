// The body is the phone's screen (frame.css). react-native-web's Dimensions reads
// the root element and the visual viewport, so both are made to describe the body.
Object.defineProperties(document.documentElement, {
  clientWidth: { get: () => document.body.clientWidth },
  clientHeight: { get: () => document.body.clientHeight },
});
Object.defineProperty(window, 'visualViewport', { value: null });
