import { scaleAt, UNITS_PER_DEG } from '@/utils/geometry/outline';

/**
 * An invented district of rectangles, in metres east and north of Portlaoise's preset.
 *
 *    600 +------------------------------------+
 *        |  Northfield, with Glebe as a hole  |
 *    200 +----------+-----------+-------------+      +-----------+
 *        | Westfield| Ballylar  |  Eastfield  | lake | Overwater |
 *   -200 +----------+-----------+-------------+      +-----------+
 *        |  Southfield, under Overlay         |
 *   -600 +------------------------------------+
 *      -800       -300         200           700    800        1300
 *
 * Further north are a vast townland with the longest names and, in Londonderry, a ring round a core and a second Glebe.
 */
const ORIGIN = { lat: 53.034, lon: -7.3 };
const { xM, yM } = scaleAt(ORIGIN.lat);

export function at(eastM, northM) {
  return {
    lat: ORIGIN.lat + northM / yM / UNITS_PER_DEG,
    lon: ORIGIN.lon + eastM / xM / UNITS_PER_DEG,
  };
}

export function ringOf(...corners) {
  return [...corners, corners[0]].map((corner) => at(...corner)).map(({ lat, lon }) => [lon, lat]);
}

export function box(west, south, east, north) {
  return ringOf([west, south], [west, north], [east, north], [east, south]);
}

export const LONGEST = {
  nameEn: 'Muckanaghederdauhaulia and Charlestown or Ballynamonaster',
  nameGa: 'Cúil Uí Mhóráin, Na Cúlacha agus Doire an Mhuilinn',
};

const LAOIS = { CO_OSM_ID: -300, CP_OSM_ID: -100, BAR_OSM_ID: -200 };
const DERRY = { CO_OSM_ID: -301, CP_OSM_ID: -100, BAR_OSM_ID: null };

export function townlandRow(id, name, outline, fields = {}) {
  return { fields: { OSM_ID: id, NAME_TAG: name, ...LAOIS, ...fields }, outline };
}

export function districtLevels() {
  const glebe = box(-100, 350, 0, 450);
  const core = box(-200, 19800, 200, 20200);
  const all = [[box(-5000, -2000, 5000, 22000)]];
  return {
    townland: [
      townlandRow(-10, 'Ballylar', [[box(-300, -200, 200, 200)]], {
        NAME_GA: 'An Baile Láir,',
        LOGAINM_RE: '34788;34811',
        ALT_NAME: 'Middletown; Midleton',
      }),
      townlandRow(-11, 'Westfield', [[box(-800, -200, -300, 200)]], {
        NAME_GA: 'An Mhóin Mhór',
        LOGAINM_RE: 'No entry',
      }),
      townlandRow(-9, 'Eastfield', [[box(200, -200, 700, 200)]]),
      townlandRow(-13, 'Northfield', [[box(-800, 200, 700, 600), glebe]], {
        NAME_GA: 'Baile na gCloch',
      }),
      townlandRow(14, 'Glebe', [[glebe]], { NAME_GA: 'An Ghléib' }),
      townlandRow(-15, 'Southfield', [[box(-800, -600, 700, -200)]], {
        CO_OSM_ID: null,
        CP_OSM_ID: null,
      }),
      townlandRow(-16, 'Overlay', [[box(-250, -500, 150, -300)]]),
      townlandRow(-17, 'Na Tuairíní', [[box(800, -200, 1300, 200)], [box(1500, 0, 1510, 10)]], {
        NAME_EN: 'Overwater',
      }),
      townlandRow(-18, LONGEST.nameEn, [[box(-4000, 5000, 4000, 13000)]], {
        NAME_GA: LONGEST.nameGa,
        ACCURACY_M: 150,
      }),
      townlandRow(-19, "Kelly's Ring", [[box(-900, 19000, 900, 21000), core]], DERRY),
      townlandRow(-20, 'Glebe', [[core]], DERRY),
    ],
    civil_parish: [
      {
        fields: {
          OSM_ID: -100,
          NAME_TAG: 'Kiltest',
          NAME_GA: 'Cill Tástála',
          CO_OSM_IDS: '-300, -301',
        },
        outline: all,
      },
    ],
    barony: [
      {
        fields: { OSM_ID: -200, NAME_TAG: 'Upper Test', CO_OSM_ID: -300 },
        outline: [[box(-5000, -2000, 5000, 15000)]],
      },
    ],
    county: [
      {
        fields: { OSM_ID: -300, NAME_TAG: 'County Laois', NAME_GA: 'Laois' },
        outline: [[box(-5000, -300, 5000, 15000)]],
      },
      {
        fields: { OSM_ID: -301, NAME_TAG: 'Londonderry', NAME_GA: 'Doire' },
        outline: [[box(-5000, 15000, 5000, 22000)]],
      },
    ],
    province: [{ fields: { OSM_ID: -400, NAME: 'Leinster', NAME_GA: 'Laighin' }, outline: all }],
  };
}
