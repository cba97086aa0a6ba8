import { useEffect, useRef } from 'react';
import { decodeBarcodes } from './decodeBarcodes.js';

function captureFrame(video) {
  const { videoWidth: width, videoHeight: height } = video;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(video, 0, 0);
  return context.getImageData(0, 0, width, height);
}

/** Shows the webcam, and calls `onLabels` with the barcodes in each decoded frame. */
export function Webcam({ onLabels, onError }) {
  const videoRef = useRef(null);

  useEffect(() => {
    const video = videoRef.current;

    async function decodeFrame() {
      // A stopped stream has no dimensions.
      if (video.isConnected && video.videoWidth > 0) {
        onLabels(await decodeBarcodes(captureFrame(video)));
        video.requestVideoFrameCallback(decodeFrame);
      }
    }

    async function startStream() {
      video.srcObject = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment', width: 1280 },
      });
      video.requestVideoFrameCallback(decodeFrame);
    }

    const startup = startStream().catch(onError);
    return () => {
      startup.then(() =>
        video.srcObject?.getTracks().forEach(track => track.stop()),
      );
    };
  }, [onLabels, onError]);

  return <video ref={videoRef} autoPlay muted playsInline />;
}
