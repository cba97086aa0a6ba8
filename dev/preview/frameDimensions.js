// The body is the phone's screen (frame.css). react-native-web's Dimensions reads
// the root element and the visual viewport, so both are made to describe the body.
Object.defineProperties(document.documentElement, {
  clientWidth: { get: () => document.body.clientWidth },
  clientHeight: { get: () => document.body.clientHeight },
});
Object.defineProperty(window, 'visualViewport', { value: null });

// On a phone, an event's page coordinates start at the screen's corner.
Object.defineProperties(MouseEvent.prototype, {
  pageX: {
    get() {
      return this.clientX - document.body.getBoundingClientRect().left;
    },
  },
  pageY: {
    get() {
      return this.clientY - document.body.getBoundingClientRect().top;
    },
  },
});

// On a phone, a covered screen keeps its layout. Here it gets `display: none`, and
// an `onLayout` of zero would make its tab view unmount the inactive tabs.
window.ResizeObserver = class extends ResizeObserver {
  constructor(callback) {
    super((entries, observer) =>
      callback(
        entries.filter(({ target }) => target.checkVisibility()),
        observer,
      ),
    );
  }
};
