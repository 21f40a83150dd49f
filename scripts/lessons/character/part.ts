import type { DistanceField } from '../mesh/distance-fields';
import type { SmoothingStrength } from '../mesh/laplacian-smoothing';
import type { BoneWeightField } from '../mesh/skin-weights';
import type { Grid } from '../mesh/surface-nets';
import type { Material } from '../raster/lighting';

/** One surface of the character. All coordinates are in metres, in the bind pose. */
export interface PartModel {
    field: DistanceField;
    grid: Grid;
    getWeights: BoneWeightField;
    material: Material;
    /** Where to smooth after skinning, which otherwise bulges armpits and creases hips. */
    getSmoothingStrength?: SmoothingStrength;
}
