import { useCallback, useState } from 'react';
import { decodeBarcodes } from './decodeBarcodes.js';
import { OutsideFrame } from './OutsideFrame.js';
import { Webcam } from './Webcam.js';

/** The camera's picture, with controls to show it a typed code, an image or the webcam. */
export function Viewfinder({ phone, isTorchOn }) {
  const [isWebcamOn, setIsWebcamOn] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  function showLabels(labels) {
    setErrorMessage(
      labels.length > 0 ? null : 'No barcode found in that picture.',
    );
    phone.presentLabels(labels);
  }

  function handleSubmit(event) {
    event.preventDefault();
    const value = new FormData(event.target).get('code').trim();
    event.target.reset();
    showLabels([{ type: 'code-128', value }]);
  }

  async function handlePictureChange({ target }) {
    const [file] = target.files;
    target.value = '';
    showLabels(await decodeBarcodes(file).catch(() => []));
  }

  const handleWebcamError = useCallback(() => {
    setIsWebcamOn(false);
    setErrorMessage('The webcam is not available.');
  }, []);

  return (
    <div className="viewfinder" data-torch={isTorchOn}>
      {isWebcamOn && (
        <Webcam onLabels={phone.emitFrame} onError={handleWebcamError} />
      )}
      <OutsideFrame className="camera-controls" aria-label="Preview camera">
        <form onSubmit={handleSubmit}>
          <input
            name="code"
            aria-label="Code to show the camera"
            placeholder="Type a code"
            autoComplete="off"
            required
          />
          <button>Show</button>
        </form>
        <label className="button">
          Picture
          <input
            type="file"
            accept="image/png, image/jpeg"
            onChange={handlePictureChange}
          />
        </label>
        <button
          aria-pressed={isWebcamOn}
          onClick={() => setIsWebcamOn(!isWebcamOn)}
        >
          Webcam
        </button>
        {errorMessage && <p role="alert">{errorMessage}</p>}
      </OutsideFrame>
    </div>
  );
}
