/* Where the libraries' web builds differ from a phone, these rules make the preview match it. */

/*
 * On a phone, a covered screen or an inactive tab keeps its layout and is not drawn. The router's
 * web build draws every inactive tab, and hides a covered screen with `display: none`, so its lists
 * would measure each row as 0 pt high and mount all of them.
 */
#root [inert] {
  display: flex !important;
  content-visibility: hidden;
}

/* The web switch ignores `thumbColor` while it is on. */
div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}

/* A phone draws Chinese, Japanese and Korean in the weight of the typeface that lacks them. */
@font-face {
  font-family: AtkinsonHyperlegibleNext_600SemiBold;
  src: local('PingFang SC Semibold'), local('Microsoft YaHei Bold'), local('Noto Sans CJK SC Bold');
  unicode-range: U+3000-D7FF, U+FF00-FFEF;
}

@font-face {
  font-family: AtkinsonHyperlegibleNext_700Bold;
  src: local('PingFang SC Semibold'), local('Microsoft YaHei Bold'), local('Noto Sans CJK SC Bold');
  unicode-range: U+3000-D7FF, U+FF00-FFEF;
}

@font-face {
  font-family: AtkinsonHyperlegibleNext_800ExtraBold;
  src: local('PingFang SC Semibold'), local('Microsoft YaHei Bold'), local('Noto Sans CJK SC Bold');
  unicode-range: U+3000-D7FF, U+FF00-FFEF;
}
