/** The LibraryTile props that mark a hidden tile, or one with a recorded clip. */
export function getTileProps({ label, isHidden, voiceRef }, t) {
  if (isHidden) {
    return { badgeIcon: 'eye-off', label: t('tiles.hiddenLabel', { label }) };
  }
  return voiceRef ? { badgeIcon: 'mic' } : {};
}
