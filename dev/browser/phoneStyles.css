/*
 * On a phone, a covered screen or an inactive tab keeps its layout and is not drawn. The router's
 * web build draws every inactive tab, and hides a covered screen with `display: none`, so its lists
 * would measure each row as 0 pt high and mount all of them.
 */
#root [inert] {
  display: flex !important;
  content-visibility: hidden;
}
