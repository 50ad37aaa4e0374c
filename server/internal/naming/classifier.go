package naming

import (
	"math"
	"math/rand/v2"
	"slices"
)

const (
	epochCount   = 4
	learningRate = 0.05
	// minWeight is the largest weight of a feature that is dropped after training, to save memory.
	minWeight = 0.02
)

// example is one input of a classifier, with its correct class.
type example struct {
	features []string
	class    string
}

// classifier is a multinomial logistic regression. It is read-only after training.
type classifier struct {
	classes []string
	// weights maps a feature to one weight per class.
	weights map[string][]float32
}

// trainClassifier runs stochastic gradient descent. The same examples give the same classifier.
func trainClassifier(examples []example) *classifier {
	trained := &classifier{weights: map[string][]float32{}}
	for _, current := range examples {
		if !slices.Contains(trained.classes, current.class) {
			trained.classes = append(trained.classes, current.class)
		}
	}
	random := rand.New(rand.NewPCG(1, 1))
	for range epochCount {
		for _, index := range random.Perm(len(examples)) {
			trained.update(examples[index])
		}
	}
	trained.dropWeakFeatures()
	return trained
}

func (c *classifier) dropWeakFeatures() {
	kept := map[string][]float32{}
	for feature, weights := range c.weights {
		if slices.Max(weights) > minWeight {
			kept[feature] = weights
		}
	}
	c.weights = kept
}

func (c *classifier) update(current example) {
	gradients := c.predict(current.features)
	gradients[slices.Index(c.classes, current.class)]--
	for _, feature := range current.features {
		weights := c.weights[feature]
		if weights == nil {
			weights = make([]float32, len(c.classes))
			c.weights[feature] = weights
		}
		for index, gradient := range gradients {
			weights[index] -= float32(learningRate * gradient)
		}
	}
}

// predict returns the probability of each class.
func (c *classifier) predict(features []string) []float64 {
	probabilities := make([]float64, len(c.classes))
	for _, feature := range features {
		for index, weight := range c.weights[feature] {
			probabilities[index] += float64(weight)
		}
	}
	sum := 0.0
	for index, score := range probabilities {
		probabilities[index] = math.Exp(score)
		sum += probabilities[index]
	}
	for index := range probabilities {
		probabilities[index] /= sum
	}
	return probabilities
}
