export const SCAN_BOX_ID = 'scan-box';

export function focusScanBox(): void {
  document.getElementById(SCAN_BOX_ID)?.focus();
}

/** Focus with the number pad, for staff who mean to type. */
export function typeInScanBox(): void {
  const box = document.getElementById(SCAN_BOX_ID);
  if (!box) return;
  // A tablet chooses its keyboard only when focus arrives.
  box.blur();
  box.inputMode = 'numeric';
  box.focus();
}
