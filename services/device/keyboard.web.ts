import { isTouchDevice } from './touch';

/**
 * An iPhone's browser opens its keyboard only for a field that is focused within
 * a press, but keeps it open when the focus moves on to another. So an unseen
 * field takes the focus now, and goes when the real one takes it over.
 */
export function prepareKeyboard(): () => void {
  if (!isTouchDevice()) return () => {};
  const field = document.createElement('input');
  field.setAttribute('aria-hidden', 'true');
  field.setAttribute('autocapitalize', 'characters');
  field.autocomplete = 'off';
  // Safari zooms in on a field whose text is smaller than 16 px.
  field.style.cssText =
    'position:fixed;top:0;opacity:0;pointer-events:none;font-size:16px';
  field.onblur = () => setTimeout(() => field.remove());
  document.body.append(field);
  field.focus({ preventScroll: true });
  return () => field.remove();
}
