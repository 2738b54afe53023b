// No variables, grid or gap, since the page is for old phones too.

const PAPER = '#fbf5ea';
const INK = '#1e2a4a';
const SOFT_INK = '#525c78';
const SKY = '#dcedf8';
const DEEP_SKY = '#17608f';
const DEEP_CORAL = '#a83c27';

export const STYLES = `
*{box-sizing:border-box}
html{font-size:125%;-webkit-text-size-adjust:100%}
body{margin:0;background:${PAPER};color:${INK};line-height:1.5;word-wrap:break-word;
  font-family:ui-rounded,Nunito,-apple-system,"Segoe UI",Roboto,"Noto Sans",sans-serif}
main{max-width:34rem;margin:0 auto;padding:1.6rem .8rem 2.4rem}
h1,h2,h3,p,ul{margin:0;padding:0}
header{text-align:center;padding:.4rem .4rem 0}
.badge{width:4rem;height:4rem;line-height:4rem;margin:0 auto .7rem;border-radius:50%;
  background:#ffdccf;color:${DEEP_CORAL};font-size:2rem;font-weight:800}
h1{font-size:1.8rem;line-height:1.15;font-weight:800;letter-spacing:-.02em}
header p,footer{color:${SOFT_INK};margin-top:.5rem}
h2{font-size:1.35rem;font-weight:800;margin:1.9rem .3rem .7rem}
article,.recap{margin-bottom:.9rem;border-radius:1rem;overflow:hidden}
article{background:#fff;box-shadow:0 2px 14px rgba(92,66,24,.1)}
.told,.recap{padding:.9rem}
.told>*+*{margin-top:.5rem}
h3{font-size:1.15rem;line-height:1.3;font-weight:800}
.when{font-size:.9rem;color:${SOFT_INK}}
.when time{font-weight:700;color:${INK}}
.when span,.played span{display:block;color:${SOFT_INK};font-weight:400}
.words{white-space:pre-wrap}
.played{color:${DEEP_SKY};font-weight:700;font-size:.9rem}
.star{color:${DEEP_CORAL};font-weight:700;font-size:.9rem}
.tags{list-style:none}
.tags li{display:inline-block;margin:.25rem .3rem 0 0;padding:.05rem .6rem;border-radius:1rem;
  background:${PAPER};font-size:.85rem}
img{display:block;width:100%;height:auto;background:#efe6d4}
audio{display:block;width:100%}
article>.tiles{margin:2px -2px -2px}
.tiles{display:flex;flex-wrap:wrap}
.tiles a{position:relative;width:50%;padding-top:50%}
article>.tiles a:nth-child(odd):last-child{width:100%;padding-top:85%}
.tiles.many a{width:33.3%;padding-top:33.3%}
.tiles img{position:absolute;top:0;left:0;height:100%;padding:2px;object-fit:cover;background:none}
.recap{background:${SKY}}
.recap>*+*{margin-top:.5rem}
.recap h3{color:${DEEP_SKY};font-size:1rem}
.recap .tiles img{border-radius:.6rem}
.counts{display:flex;list-style:none;text-align:center;font-size:.85rem;line-height:1.25}
.counts li{flex:1}
.counts b{display:block;font-size:1.7rem;font-weight:800}
.recap p{font-size:.9rem}
nav a{display:block;margin-top:.9rem;padding:.8rem 1rem;border:2px solid ${INK};border-radius:2rem;
  color:${INK};font-weight:800;text-align:center;text-decoration:none}
nav a[rel=next]{margin-top:1.5rem;background:${INK};color:#fff}
nav a:active{opacity:.75}
a:focus-visible{outline:3px solid ${DEEP_SKY};outline-offset:2px}
footer{margin-top:1.8rem;text-align:center;font-size:.85rem}
.notice{padding-top:18vh}
.empty{margin-top:1.6rem;padding:1.4rem;text-align:center}
`.replace(/\n\s*/g, '');
