module.exports = {
  ...require('./colors'),
  ...require('./figures'),
  ...require('./head'),
  ...require('./limbs'),
  ...require('./marks'),
  ...require('./props'),
  ...require('./scenes'),
  ...require('./shapes'),
};
