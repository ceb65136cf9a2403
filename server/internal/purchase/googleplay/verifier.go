// Package googleplay verifies purchase tokens with the Google Play Developer API.
package googleplay

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"

	"pennant/server/internal/purchase"
)

// ProductionURL is the base URL of the Google Play Developer API.
const ProductionURL = "https://androidpublisher.googleapis.com"

const (
	oauthScope       = "https://www.googleapis.com/auth/androidpublisher"
	requestTimeout   = 8 * time.Second
	maxResponseBytes = 1 << 20
)

// entitledStates grant access until the line item's expiryTime. CANCELED only means no renewal.
var entitledStates = []string{
	"SUBSCRIPTION_STATE_ACTIVE",
	"SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
	"SUBSCRIPTION_STATE_CANCELED",
}

// Options configures a Verifier.
type Options struct {
	BaseURL     string
	PackageName string
	// Credentials is the content of a service account's JSON key file.
	Credentials         []byte
	Products            purchase.Products
	AcceptTestPurchases bool
	Now                 func() time.Time
}

// Verifier implements purchase.Verifier for Google Play.
type Verifier struct {
	options Options
	client  *http.Client
}

// subscription is the subset of SubscriptionPurchaseV2 in use.
type subscription struct {
	State               string     `json:"subscriptionState"`
	LinkedPurchaseToken string     `json:"linkedPurchaseToken"`
	TestPurchase        *struct{}  `json:"testPurchase"`
	LineItems           []lineItem `json:"lineItems"`
}

type lineItem struct {
	ProductID  string    `json:"productId"`
	ExpiryTime time.Time `json:"expiryTime"`
	OfferPhase struct {
		FreeTrial *struct{} `json:"freeTrial"`
	} `json:"offerPhase"`
}

// NewVerifier returns a Verifier that authenticates with options.Credentials.
func NewVerifier(ctx context.Context, options Options) (*Verifier, error) {
	jwtConfig, err := google.JWTConfigFromJSON(options.Credentials, oauthScope)
	if err != nil {
		return nil, fmt.Errorf("parse service account key: %w", err)
	}
	tokenClient := &http.Client{Timeout: requestTimeout}
	client := jwtConfig.Client(context.WithValue(context.WithoutCancel(ctx), oauth2.HTTPClient, tokenClient))
	return &Verifier{options: options, client: client}, nil
}

// Verify fetches the current state of purchaseToken.
func (v *Verifier) Verify(ctx context.Context, purchaseToken string) (purchase.Purchase, error) {
	fetched, err := v.fetchSubscription(ctx, purchaseToken)
	if err != nil {
		return purchase.Purchase{}, err
	}
	if fetched.TestPurchase != nil && !v.options.AcceptTestPurchases {
		return purchase.Purchase{}, fmt.Errorf("%w: test purchases are not accepted", purchase.ErrInvalidReceipt)
	}
	if len(fetched.LineItems) == 0 {
		return purchase.Purchase{}, fmt.Errorf("%w: lineItems is empty", purchase.ErrInvalidReceipt)
	}
	// A deferred plan change lists both the old and the new product.
	item := slices.MaxFunc(fetched.LineItems, func(a, b lineItem) int { return a.ExpiryTime.Compare(b.ExpiryTime) })
	plan, err := v.options.Products.GetPlan(item.ProductID, item.OfferPhase.FreeTrial != nil)
	if err != nil {
		return purchase.Purchase{}, err
	}

	now := v.options.Now()
	verified := purchase.Purchase{ID: purchaseToken, Plan: plan, ExpiresAt: now, SignedAt: now}
	if slices.Contains(entitledStates, fetched.State) {
		verified.ExpiresAt = item.ExpiryTime
		verified.ReplacedID = fetched.LinkedPurchaseToken
	}
	return verified, nil
}

func (v *Verifier) fetchSubscription(ctx context.Context, purchaseToken string) (subscription, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()

	endpoint := fmt.Sprintf("%s/androidpublisher/v3/applications/%s/purchases/subscriptionsv2/tokens/%s",
		v.options.BaseURL, url.PathEscape(v.options.PackageName), url.PathEscape(purchaseToken))
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, endpoint, nil)
	if err != nil {
		return subscription{}, wrapUnavailable(err)
	}
	response, err := v.client.Do(request)
	if err != nil {
		return subscription{}, wrapUnavailable(err)
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK:
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		// The token is unknown, of another package, or expired more than 60 days ago.
		return subscription{}, fmt.Errorf("%w: status %d", purchase.ErrInvalidReceipt, response.StatusCode)
	default:
		return subscription{}, wrapUnavailable(fmt.Errorf("status %d", response.StatusCode))
	}

	var fetched subscription
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&fetched); err != nil {
		return subscription{}, wrapUnavailable(fmt.Errorf("decode response: %w", err))
	}
	return fetched, nil
}

// wrapUnavailable removes the request URL from err, because the URL contains the purchase token.
func wrapUnavailable(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		err = urlError.Err
	}
	return fmt.Errorf("%w: %w", purchase.ErrStoreUnavailable, err)
}
