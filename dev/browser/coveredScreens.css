/*
 * On a phone, a covered screen keeps its layout. The router's web build hides it with
 * `display: none`, so its lists would measure each row as 0 pt high and mount all of them.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
