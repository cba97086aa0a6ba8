function showPopover(element) {
  element?.showPopover();
}

/** Renders in the browser's top layer, which the phone frame does not clip. */
export function OutsideFrame(props) {
  return <aside {...props} popover="manual" ref={showPopover} />;
}
