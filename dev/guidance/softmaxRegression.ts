import { applySoftmax, getFeatureScale } from '@aydede/core/wordWeights';

const LEARNING_RATE = 1.5;
const BIAS_LEARNING_RATE = 0.002;
const INITIAL_SQUARED_GRADIENT = 0.1;

function addAtIndex(values: Float32Array | Float64Array, index: number, delta: number): void {
  values[index] = (values[index] ?? 0) + delta;
}

/** A multinomial logistic regression on binary features, fitted one example at a time by AdaGrad. */
export class SoftmaxRegression {
  /** Indexed by `featureIndex * labelCount + labelIndex`. */
  readonly weights: Float32Array;
  readonly biases: Float64Array;
  private readonly squaredGradients: Float32Array;
  private isPruned = false;

  constructor(
    featureCount: number,
    private readonly labelCount: number,
  ) {
    this.weights = new Float32Array(featureCount * labelCount);
    this.biases = new Float64Array(labelCount);
    this.squaredGradients = new Float32Array(featureCount).fill(INITIAL_SQUARED_GRADIENT);
  }

  fitExample(featureIndexes: number[], labelIndex: number): void {
    const { weights, biases, squaredGradients, labelCount, isPruned } = this;
    const scale = getFeatureScale(featureIndexes.length);
    const errors = this.getProbabilities(featureIndexes, scale);
    addAtIndex(errors, labelIndex, -1);
    const squaredError = errors.reduce((sum, error) => sum + error ** 2, 0);
    errors.forEach((error, index) => addAtIndex(biases, index, -BIAS_LEARNING_RATE * error));
    for (const featureIndex of featureIndexes) {
      addAtIndex(squaredGradients, featureIndex, squaredError * scale ** 2);
      const stepSize = (LEARNING_RATE * scale) / Math.sqrt(squaredGradients[featureIndex] ?? 1);
      const offset = featureIndex * labelCount;
      for (let index = 0; index < labelCount; index++) {
        if (isPruned && weights[offset + index] === 0) continue;
        addAtIndex(weights, offset + index, -stepSize * (errors[index] ?? 0));
      }
    }
  }

  /** Fixes all but `keptCount` weights at zero, favoring large weights of frequent features. */
  pruneWeights(keptCount: number, featureFrequencies: number[]): void {
    const importances = this.weights.map(
      (weight, index) =>
        Math.abs(weight) * (featureFrequencies[Math.floor(index / this.labelCount)] ?? 0) ** 0.25,
    );
    const minImportance = importances.slice().sort().at(-keptCount) ?? 0;
    importances.forEach((importance, index) => {
      if (importance < minImportance) this.weights[index] = 0;
    });
    this.squaredGradients.fill(INITIAL_SQUARED_GRADIENT);
    this.isPruned = true;
  }

  private getProbabilities(featureIndexes: number[], scale: number): Float64Array {
    const { weights, labelCount } = this;
    const scores = this.biases.slice();
    for (const featureIndex of featureIndexes) {
      const offset = featureIndex * labelCount;
      for (let index = 0; index < labelCount; index++)
        addAtIndex(scores, index, (weights[offset + index] ?? 0) * scale);
    }
    return applySoftmax(scores);
  }
}
