package main

import (
	"context"
	"fmt"
	"os"
	"time"

	"pennant/server/internal/config"
	"pennant/server/internal/purchase"
	"pennant/server/internal/purchase/appstore"
	"pennant/server/internal/purchase/googleplay"
)

// buildVerifiers returns a verifier for each store that settings enables.
func buildVerifiers(ctx context.Context, settings config.Stores) (map[purchase.Store]purchase.Verifier, error) {
	products := purchase.Products{
		settings.MonthlyProductID: purchase.PlanMonthly,
		settings.YearlyProductID:  purchase.PlanYearly,
	}
	verifiers := map[purchase.Store]purchase.Verifier{}
	if settings.AppStoreBundleID != "" {
		verifier, err := buildAppStoreVerifier(settings, products)
		if err != nil {
			return nil, fmt.Errorf("APP_STORE_ROOT_CERTIFICATE_FILE: %w", err)
		}
		verifiers[purchase.StoreAppStore] = verifier
	}
	if settings.GooglePlayPackageName != "" {
		verifier, err := buildGooglePlayVerifier(ctx, settings, products)
		if err != nil {
			return nil, fmt.Errorf("GOOGLE_PLAY_CREDENTIALS_FILE: %w", err)
		}
		verifiers[purchase.StoreGooglePlay] = verifier
	}
	return verifiers, nil
}

func buildAppStoreVerifier(settings config.Stores, products purchase.Products) (*appstore.Verifier, error) {
	rootCertificate, err := os.ReadFile(settings.AppStoreRootCertificateFile)
	if err != nil {
		return nil, err
	}
	return appstore.NewVerifier(appstore.Options{
		BundleID:        settings.AppStoreBundleID,
		RootCertificate: rootCertificate,
		Products:        products,
		AcceptSandbox:   settings.AcceptTestPurchases,
	})
}

func buildGooglePlayVerifier(ctx context.Context, settings config.Stores, products purchase.Products) (*googleplay.Verifier, error) {
	credentials, err := os.ReadFile(settings.GooglePlayCredentialsFile)
	if err != nil {
		return nil, err
	}
	return googleplay.NewVerifier(ctx, googleplay.Options{
		BaseURL:             googleplay.ProductionURL,
		PackageName:         settings.GooglePlayPackageName,
		Credentials:         credentials,
		Products:            products,
		AcceptTestPurchases: settings.AcceptTestPurchases,
		Now:                 time.Now,
	})
}
