// What Jest imports in place of a font file.
module.exports = 'font.ttf';
