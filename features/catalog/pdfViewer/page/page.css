@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

:root {
  /* Keeps the page transparent, so the app's theme shows between the PDF's pages. */
  color-scheme: normal;
  -webkit-text-size-adjust: none;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto scroll;
  touch-action: pan-x pan-y;
}

.pdfViewer .page {
  box-shadow: 0 1px 4px rgb(0 0 0 / 30%);
}

/* The icons of review comments are not bundled. */
.annotationLayer .textAnnotation {
  display: none;
}
