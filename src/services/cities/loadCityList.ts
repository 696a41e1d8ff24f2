import type {CityList} from './CityList';

/** Imported on demand, so that the 49,000 rows cost nothing at launch. */
export async function loadCityList(): Promise<CityList> {
    const {default: cityList} = await import('../../../assets/data/cities.json');
    return cityList as CityList;
}
