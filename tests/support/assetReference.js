// What Metro gives for a bundled file.
module.exports = 1;
