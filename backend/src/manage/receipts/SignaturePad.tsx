import { SIGNATURE_MAX_LENGTH } from '@asara/contract/schemas/receipts';
import { use } from 'react';
import { useText } from '../frame/pageSettings';
import { Actions, Submit } from '../ui/buttons';
import { Hidden } from '../ui/fields';
import { FormContext } from '../ui/Form';
import { identityText } from './identityText';

export const SignaturePad = () => {
  const text = useText(identityText);
  const { errors } = use(FormContext);
  return (
    <div className="columns signature">
      <fieldset className="field">
        <legend>{text.signature}</legend>
        <canvas width={600} height={200} role="img" aria-label={text.signature} />
        <p className="error" role="alert" data-unreadable={text.unreadable}>
          {errors.signature}
        </p>
        <small>{text.signatureHint}</small>
        <Hidden name="signature" />
      </fieldset>
      <div className="field">
        <label htmlFor="signature-picture">{text.picture}</label>
        <input id="signature-picture" type="file" accept="image/*" />
        <Actions>
          <Submit type="button" look="plain" label={text.clear} />
        </Actions>
      </div>
    </div>
  );
};

export const signatureStyles = `
.signature canvas { width: 100%; border-radius: 12px; box-shadow: 0 0 0 1px #7F8CA6; background: white; cursor: crosshair; touch-action: none; }
.signature .error:empty { display: none; }
`;

/** Whatever is drawn or chosen becomes one small JPEG, since every receipt carries a copy. */
export const signatureScript = `
for (const pad of document.querySelectorAll('.signature')) {
  const [canvas, field, picker, problem] = ['canvas', '[type=hidden]', '[type=file]', '.error'].map((part) => pad.querySelector(part));
  const { width, height } = canvas;
  const ink = Object.assign(canvas.getContext('2d'), {
    fillStyle: 'white', strokeStyle: '#14284B', lineWidth: 4, lineCap: 'round', lineJoin: 'round', imageSmoothingQuality: 'high',
  });
  const wipe = () => ink.fillRect(0, 0, width, height);
  const keep = () => {
    problem.textContent = '';
    field.value = [0.8, 0.4, 0.1].map((quality) => canvas.toDataURL('image/jpeg', quality)).find((url) => url.length <= ${SIGNATURE_MAX_LENGTH});
  };
  const show = (picture) => {
    const scale = Math.min(width / picture.width, height / picture.height);
    wipe();
    ink.drawImage(picture, 0, (height - picture.height * scale) / 2, picture.width * scale, picture.height * scale);
  };
  const trace = ({ offsetX, offsetY }) => {
    ink.lineTo((offsetX * width) / canvas.clientWidth, (offsetY * height) / canvas.clientHeight);
    ink.stroke();
  };
  let hasDrawn = false;

  wipe();
  if (field.value) Object.assign(new Image(), { src: field.value, onload: ({ target }) => show(target) });
  canvas.onpointerdown = (event) => {
    canvas.setPointerCapture(event.pointerId);
    hasDrawn = false;
    ink.beginPath();
    trace(event);
  };
  canvas.onpointermove = (event) => {
    if (!canvas.hasPointerCapture(event.pointerId)) return;
    hasDrawn = true;
    trace(event);
  };
  canvas.onlostpointercapture = () => hasDrawn && keep();
  picker.onchange = () =>
    picker.files[0] && createImageBitmap(picker.files[0]).then(show).then(keep, () => (problem.textContent = problem.dataset.unreadable));
  pad.querySelector('button').onclick = () => {
    wipe();
    field.value = picker.value = '';
  };
}
`;
