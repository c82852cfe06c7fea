const geographic = (name, datum, spheroid) =>
  `GEOGCS["GCS_${name}",DATUM["D_${datum}",SPHEROID[${spheroid}]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]`;
const mercator = (name, base, [east, north, meridian, scale, latitude]) =>
  `PROJCS["${name}",${base},PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",${east}],PARAMETER["False_Northing",${north}],PARAMETER["Central_Meridian",${meridian}],PARAMETER["Scale_Factor",${scale}],PARAMETER["Latitude_Of_Origin",${latitude}],UNIT["Meter",1.0]]`;

const tm75 = geographic('TM75', 'TM75', '"Airy_Modified",6377340.189,299.3249646');
const irenet = geographic('IRENET95', 'IRENET95', '"GRS_1980",6378137.0,298.257222101');
const osgb = geographic('OSGB_1936', 'OSGB_1936', '"Airy_1830",6377563.396,299.3249646');

/** The text of .prj files, in Esri's dialect. */
export const PRJ = {
  wgs84: geographic('WGS_1984', 'WGS_1984', '"WGS_1984",6378137.0,298.257223563'),
  tm75,
  irishGrid: mercator('TM75_Irish_Grid', tm75, [200000, 250000, -8, 1.000035, 53.5]),
  itm: mercator('IRENET95_Irish_Transverse_Mercator', irenet, [600000, 750000, -8, 0.99982, 53.5]),
  britishGrid: mercator('British_National_Grid', osgb, [400000, -100000, -2, 0.9996012717, 49]),
};
